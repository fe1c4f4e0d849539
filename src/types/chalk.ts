import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';

export type ChalkColor =
  'chalk' | 'dim' | 'yellow' | 'mint' | 'coral' | 'sky' | 'lilac';

export type IconName = MaterialDesignIconsIconName;
