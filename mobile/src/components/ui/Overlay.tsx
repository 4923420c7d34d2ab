import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../../theme';
import { resumeToast, Toasts } from './Toasts';

const MOTION_MS = 200;

interface Props {
  visible: boolean;
  label: string;
  place: 'bottom' | 'centre';
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The app's one use of react-native-modal, beneath Sheet and Dialog. */
export function Overlay({ visible, label, place, onClose, onHidden, children }: Props) {
  const styles = useStyles();
  const { colors, space } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useEffect(() => (visible ? resumeToast : undefined), [visible]);

  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => onHidden?.()}
      animationIn={place === 'bottom' ? 'slideInUp' : 'fadeIn'}
      animationOut={place === 'bottom' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={MOTION_MS}
      animationOutTiming={MOTION_MS}
      backdropTransitionInTiming={MOTION_MS}
      backdropTransitionOutTiming={MOTION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, styles[place], { paddingTop: insets.top + space.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
      {/* A modal covers the root's toasts, so it carries its own. */}
      {visible && <Toasts />}
    </Modal>
  );
}

const useStyles = themedStyles(({ space }) => ({
  modal: { margin: 0 },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', paddingHorizontal: space.gutter },
}));
