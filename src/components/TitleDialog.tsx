import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAX_TITLE_LENGTH } from '../ideas/idea';
import { checkTitle } from '../ideas/title';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACE } from '../theme/metrics';
import { TYPE } from '../theme/typography';
import Dialog from './Dialog';
import type { PickerProps } from './Sheet';
import Text from './Text';

const FOCUS_DELAY_MS = 150;

interface Props extends PickerProps {
  heading: string;
  initialTitle: string;
  /** Gets a valid, tidied title. The dialog then closes. */
  onSubmit: (title: string) => void;
}

export default function TitleDialog(props: Props) {
  // Mounting afresh starts each visit from the idea's own title.
  return props.visible ? <OpenTitleDialog {...props} /> : null;
}

function OpenTitleDialog({ heading, initialTitle, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState(initialTitle);
  const [askingToDiscard, setAskingToDiscard] = useState(false);
  const checked = checkTitle(typed);
  const keepEditing = () => setAskingToDiscard(false);

  function submit() {
    if ('problem' in checked) return;
    onClose();
    onSubmit(checked.title);
  }

  return (
    <>
      <Dialog
        visible
        title={heading}
        onDismiss={
          typed === initialTitle ? onClose : () => setAskingToDiscard(true)
        }
        actions={[
          { label: t('common.cancel'), onPress: onClose },
          { label: t('common.save'), onPress: submit, tone: 'green' },
        ]}
      >
        <View style={styles.field}>
          <Text variant="label" color="quiet">
            {t('common.title.label')}
          </Text>
          <FocusedInput
            aria-label={t('common.title.label')}
            defaultValue={initialTitle}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            selectTextOnFocus
            returnKeyType="done"
            style={[styles.input, 'problem' in checked && styles.invalid]}
          />
          {'problem' in checked && (
            <Text role="alert" variant="detail" color="coral">
              {t(`common.title.${checked.problem}`, {
                limit: MAX_TITLE_LENGTH,
              })}
            </Text>
          )}
        </View>
      </Dialog>
      <Dialog
        visible={askingToDiscard}
        title={t('common.title.discard')}
        onDismiss={keepEditing}
        actions={[
          { label: t('common.title.discardAction'), onPress: onClose },
          {
            label: t('common.title.keepEditing'),
            onPress: keepEditing,
            tone: 'green',
          },
        ]}
      />
    </>
  );
}

/** With `autoFocus`, Android shows no keyboard: the dialog has no focus yet. */
function FocusedInput(props: TextInputProps) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);

  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return <TextInput ref={input} {...props} />;
}

const useStyles = makeStyles(palette => ({
  field: { gap: SPACE.tight },
  input: {
    ...TYPE.body,
    minHeight: 52,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: palette.green,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: palette.text,
    backgroundColor: palette.page,
  },
  invalid: { borderColor: palette.coral },
}));
