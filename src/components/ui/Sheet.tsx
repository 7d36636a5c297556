import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme/theme';
import { MOTION_DURATION_MS, radii, spacing } from '@/theme/tokens';
import { Glass } from './Glass';
import { SheetContainer } from './SheetLayer';
import { Text } from './Text';
import { useInputScroll } from './use-input-scroll';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export interface SheetProps {
  isOpen: boolean;
  /** Called when the member dismisses the sheet. The caller then sets `isOpen` to false. */
  onClose: () => void;
  /** Only a menu of actions goes without one. */
  title?: string;
  /** Mounted anew each time the sheet opens. It is drawn outside the screen, so it has no route or screen context. */
  children: ReactNode;
  /** Stays visible below content that scrolls. */
  footer?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.66}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  // The lower corners lie below the screen's edge.
  return <Glass radius={radii.sheet} style={[style, { bottom: -radii.sheet, pointerEvents: 'none' }]} />;
}

/** Decorative: the library's own announces itself in English, as a slider. Screen readers close with the backdrop. */
function Handle() {
  return <View style={useStyles().handle} />;
}

function SheetContent({ title, children, footer, onClose }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes its content's height, so this padding lifts it above the keyboard.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.md;
  const contentPadding = footer ? footerHeight + spacing.md : paddingBottom;
  const { scrollRef, contentRef, handleViewportLayout, handleContentChange } = useInputScroll(
    keyboardHeight > 0 ? contentPadding : 0,
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title ?? t('common.moreActions')}
      onAccessibilityEscape={onClose}
      onLayout={handleViewportLayout}
      style={styles.dialog}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          onFocus={handleContentChange}
          onLayout={handleContentChange}
          style={[styles.content, { paddingBottom: contentPadding }]}
        >
          {title ? (
            <Text role="heading" variant="title" numberOfLines={4}>
              {title}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom }]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

export function Sheet({ isOpen, onClose, title, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  // A sheet is drawn above every screen, so it is hidden while a link or a notification has covered its own.
  const isVisible = useIsFocused() && isOpen;
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresented.current) {
      // Dismissing a modal that is not presented keeps it from being presented again.
      modalRef.current?.dismiss();
    }
    isPresented.current = isVisible;
  }, [isVisible]);

  useEffect(() => {
    if (isVisible && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
      return () => subscription.remove();
    }
  }, [isVisible]);

  function handleDismiss() {
    if (isPresented.current) {
      isPresented.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // As one accessible element the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      maxDynamicContentSize={height - insets.top - spacing.md}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <SheetContent title={title} footer={footer} onClose={onClose}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  dialog: { flex: 1 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.solidGlass,
  },
  content: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: spacing.xs },
}));
