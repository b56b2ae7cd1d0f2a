import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION, RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../theme/theme';
import type { FrameProps } from './frame';
import { InputContext } from './InputContext';
import { SHEET_INPUT, SHEET_PROPS } from './sheetPlatform';

const useStyles = themedStyles((colours) => ({
  root: { flex: 1, pointerEvents: 'box-none' },
  panel: {
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.outline,
  },
}));

export function BottomFrame({ header, footer, children, onClose, tall }: FrameProps): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACE.xl;
  const room = useWindowDimensions().height - topInset;
  // The library sizes itself by its scrolling part alone, so the fixed parts are measured here.
  const [headerHeight, setHeaderHeight] = useState(1);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const height = tall ? room : Math.min(room, Math.ceil(headerHeight + bodyHeight + footerHeight));

  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        {...SHEET_PROPS}
        snapPoints={[height]}
        topInset={topInset}
        enableDynamicSizing={false}
        enablePanDownToClose
        activeOffsetY={[-8, 8]}
        failOffsetX={[-12, 12]}
        animationConfigs={MOTION.sheetSpring}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        // The library's own parts call themselves sliders. The dialog around it has the role.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
      >
        <InputContext value={SHEET_INPUT}>
          <View style={styles.panel}>
            <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
              <View style={styles.handle} />
              {header}
            </View>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}>
                {children}
              </View>
            </BottomSheetScrollView>
            <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        </InputContext>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
