import { Fragment, type ReactElement } from 'react';

import { PRIVACY_SECTIONS } from '../features/settings/privacySections';
import { TopicRow } from '../features/settings/TopicRow';
import { useLocalization } from '../i18n/LocalizationProvider';
import { DividedCard } from '../ui/DividedCard';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SectionHeading } from '../ui/SectionHeading';

export function PrivacyScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <ScreenLayout title={t('privacy.title')} hasBackButton>
      <ScreenScrollView>
        <NoticeBanner tone="success" icon="verified-user" message={t('privacy.introduction')} />
        {PRIVACY_SECTIONS.map((section) => (
          <Fragment key={section.id}>
            <SectionHeading title={t(`privacy.sections.${section.id}`)} />
            <DividedCard>
              {section.topics.map(({ id, icon }) => (
                <TopicRow
                  key={id}
                  icon={icon}
                  title={t(`privacy.topics.${id}.title`)}
                  text={t(`privacy.topics.${id}.text`)}
                />
              ))}
            </DividedCard>
          </Fragment>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
