import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from '../styles';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.textStrong,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.divider,
    notification: colors.brand,
  },
};
