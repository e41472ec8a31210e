import type { Icon } from '@tabler/icons-react-native';
import { memo } from 'react';

interface GlyphProps {
  icon: Icon;
  size: number;
  color: string;
}

/** An icon that does not render again with its parent. Each of its paths is a component. */
export const Glyph = memo(function Glyph({ icon: GlyphIcon, ...props }: GlyphProps) {
  return <GlyphIcon {...props} />;
});
