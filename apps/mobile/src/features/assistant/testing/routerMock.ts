export const router = { push: jest.fn(), navigate: jest.fn(), dismissTo: jest.fn() };
export const useLocalSearchParams = jest.fn(() => ({}));
export const useFocusEffect = jest.fn();

const navigation = { setParams: jest.fn() };
export const useNavigation = () => navigation;

afterEach(() => {
  jest.clearAllMocks();
  useLocalSearchParams.mockReturnValue({});
});
