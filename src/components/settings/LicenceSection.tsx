import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import notices from './licenceNotices.json';
import texts from './licenceTexts.json';
import Section from './Section';

type Notice = (typeof notices)[number];

/** A licence binds in its own words, so these are never translated. */
const PARAGRAPHS: Record<string, string[]> = texts;

export default function LicenceSection() {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Notice | null>(null);

  return (
    <Section title={t('settings.about.licences')}>
      {notices.map(notice => (
        <Row
          key={notice.name}
          icon="licence"
          label={notice.name}
          detail={notice.licence}
          onPress={() => setShown(notice)}
        />
      ))}
      {shown && (
        <Sheet visible title={shown.name} onClose={() => setShown(null)}>
          <Text variant="label">{shown.copyright.join('\n')}</Text>
          {PARAGRAPHS[shown.licence].map(paragraph => (
            <Text key={paragraph} variant="detail" color="quiet">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </Section>
  );
}
