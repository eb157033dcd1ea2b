import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { registerOpenSheet } from '@/stores/sheets';
import { colors, radii, spacing } from '@/style/theme';

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 220 };

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  /** Fills the screen instead of fitting the content. For content that changes height, such as search results. */
  isTall?: boolean;
  /** Leaves drags on the content to a picker wheel or slider inside it. */
  hasDraggableContent?: boolean;
  /** Called once the sheet has slid in, which is when an input inside it can take focus. */
  onOpened?: () => void;
  children: ReactNode;
}

/** `children` mount only while open, under `SheetHost`, outside the page's contexts. */
function Sheet({
  title,
  isOpen,
  onClose,
  isTall = false,
  hasDraggableContent = false,
  onOpened,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs(ANIMATION);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // Reports a swipe or a backdrop press, but not a dismissal that `isOpen` caused.
  const onDismiss = () => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enableContentPanningGesture={!hasDraggableContent}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      animationConfigs={animationConfigs}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={snapIndex => snapIndex === 0 && onOpened?.()}
      onDismiss={onDismiss}>
      <SheetContent title={title} isTall={isTall} onClose={onClose}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

function SheetContent({
  title,
  isTall,
  onClose,
  children,
}: Pick<
  SheetProps,
  'title' | 'isTall' | 'onClose' | 'children'
>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // Padding lifts a fitted sheet above the keyboard. A tall one cannot rise, so it scrolls to the
  // focused input: on iOS through its keyboard insets, on Android when its scroll view shrinks.
  const paddingBottom =
    (isTall ? 0 : keyboardHeight) + insets.bottom + spacing.lg;
  const marginBottom =
    isTall && Platform.OS === 'android' && keyboardHeight > 0
      ? keyboardHeight + insets.bottom
      : 0;

  useEffect(registerOpenSheet, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets={isTall}
      style={{ marginBottom }}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="x"
            variant="filled"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.rule,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

export default Sheet;
