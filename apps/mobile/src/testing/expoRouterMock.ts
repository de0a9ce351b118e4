import { useEffect } from 'react';

export const router = {
  push: jest.fn(),
  replace: jest.fn(),
  navigate: jest.fn(),
};
export const useLocalSearchParams = jest.fn(() => ({}));
export const useIsFocused = jest.fn(() => true);
export const useFocusEffect = (effect) => useEffect(effect, [effect]);
export const useNavigation = () => ({ setParams: jest.fn() });

afterEach(() => {
  useLocalSearchParams.mockReturnValue({});
  useIsFocused.mockReturnValue(true);
});
