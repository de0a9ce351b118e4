import { createSearchFilter } from './searchFilter';

const TITLES = ['Café society', 'The archer’s lesson', 'C++ (a history)'];
const filterTitles = createSearchFilter(TITLES, (title) => title);

test.each([
  ['  ', TITLES],
  ['CAFE', ['Café society']],
  ["lesson archer's", ['The archer’s lesson']],
  ['c++ (', ['C++ (a history)']],
  ['cafe lesson', []],
])('the query %p matches %p', (query, expectedTitles) => {
  expect(filterTitles(query)).toEqual(expectedTitles);
});
