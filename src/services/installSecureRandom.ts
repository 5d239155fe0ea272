// Hermes has no `crypto`. A phone's entry point imports this file first, before pushStore loads.
import 'react-native-get-random-values';
