import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';

import { palette, type Tint } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tint?: Tint;
}

export const Icon = memo(function Icon({ name, size = 20, tint = 'text' }: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={palette[tint]} />;
});
