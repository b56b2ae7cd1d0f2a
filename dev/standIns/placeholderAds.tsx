import type { ReactNode } from 'react';
import { Column } from '@/presentation/components/Stacks';
import { Text } from '@/presentation/components/Text';
import { SPACE } from '@/presentation/constants/metrics';
import type { AdSlot } from '@/presentation/premium/AdSlot';

function Banner(): ReactNode {
  return (
    <Column fill style={{ justifyContent: 'center', paddingHorizontal: SPACE.md }}>
      <Text variant="captionBold" allowFontScaling={false}>
        Corner Slice Pizza
      </Text>
      <Text variant="small" tone="muted" allowFontScaling={false}>
        At your door before the titles
      </Text>
    </Column>
  );
}

export const placeholderAds: AdSlot = { Banner };
