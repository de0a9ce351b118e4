import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { LinearProgress } from '@/components/LinearProgress';
import { Sheet } from '@/components/Sheet';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

import { Paragraph } from './Paragraph';
import { FONT_SIZES, fontSizeChanged, selectFontSize } from './readingSlice';

const PREVIEW_RUNS = [{ text: 'Chapters and articles will look like this.' }];

export function TextSizeButton() {
  const dispatch = useAppDispatch();
  const sizeIndex = FONT_SIZES.indexOf(useAppSelector(selectFontSize));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getStepProps(step: number) {
    const fontSize = FONT_SIZES[sizeIndex + step];
    return {
      size: 48,
      disabled: !fontSize,
      onPress: () => fontSize && dispatch(fontSizeChanged(fontSize)),
    };
  }

  return (
    <>
      <IconButton
        icon={ALargeSmall}
        label="Text size"
        variant="neutral"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Text size" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <SurfaceCard style={styles.preview}>
          <Paragraph runs={PREVIEW_RUNS} />
        </SurfaceCard>
        <View style={styles.stepper}>
          <IconButton icon={AArrowDown} label="Smaller text" {...getStepProps(-1)} />
          <LinearProgress
            label="Text size"
            progress={(sizeIndex + 1) / FONT_SIZES.length}
            style={styles.scale}
          />
          <IconButton icon={AArrowUp} label="Larger text" {...getStepProps(1)} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 116, justifyContent: 'center' },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  scale: { flex: 1 },
});
