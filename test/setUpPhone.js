jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// The real component loads its font asynchronously, which updates state outside `act`.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
