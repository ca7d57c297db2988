import { type Dispatch, type SetStateAction, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import { useStyles } from './styles';
import { FormSheet } from '../../components/form/FormSheet';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { SignatureView } from '../../components/vehicles/SignatureView';
import { extendStroke, SIGNATURE_WIDTH, type SignaturePoint, startStroke } from '../../utils/signature';

interface SignaturePadProps {
  signature: string;
  setSignature: Dispatch<SetStateAction<string>>;
}

function SignaturePad({ signature, setSignature }: SignaturePadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useRef({ left: 0, top: 0, width: SIGNATURE_WIDTH });

  // `locationX` is reliable only for the first touch: on Android it changes origin outside the view.
  function getPoint({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): SignaturePoint {
    const { left, top, width } = frame.current;
    const scale = SIGNATURE_WIDTH / width;
    return { x: (pageX - left) * scale, y: (pageY - top) * scale };
  }

  function handleTouchStart(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    frame.current = { ...frame.current, left: pageX - locationX, top: pageY - locationY };
    const point = getPoint(event);
    setSignature(path => startStroke(path, point));
  }

  function handleTouchMove(event: GestureResponderEvent): void {
    const point = getPoint(event);
    setSignature(path => extendStroke(path, point));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('stages.handover.signHere')}
      onLayout={({ nativeEvent: { layout } }) => (frame.current.width = layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      style={styles.signaturePad}
    >
      <SignatureView fill signature={signature} />
      <View style={styles.signatureHint}>
        <Text variant="caption" color="neutral">
          {t('stages.handover.signHere')}
        </Text>
      </View>
    </View>
  );
}

interface SignatureSheetProps {
  initialSignature: string;
  terms: string[];
  onSave(signature: string): void;
  onClose(): void;
}

export function SignatureSheet({ initialSignature, terms, onSave, onClose }: SignatureSheetProps) {
  const { t } = useTranslation();
  const [signature, setSignature] = useState(initialSignature);
  return (
    <FormSheet
      title={t('stages.handover.signature')}
      // In the scrolling content, a vertical stroke would scroll.
      header={<SignaturePad signature={signature} setSignature={setSignature} />}
      submitLabel={t('common.done')}
      formState={{ isDirty: signature !== initialSignature, isSubmitting: false }}
      secondaryAction={
        <Button fill variant="neutral" label={t('common.clear')} onPress={() => setSignature('')} />
      }
      onSubmit={() => {
        onClose();
        onSave(signature);
      }}
      onClose={onClose}
    >
      <Text variant="smallStrong">{t('stages.handover.statement')}</Text>
      <Text variant="small" color="neutral">
        {terms.join('\n')}
      </Text>
    </FormSheet>
  );
}
