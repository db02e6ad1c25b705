import type { ReactElement } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { ChipGroup } from '../../ui/ChipGroup';
import { ToggleChip } from '../../ui/ToggleChip';
import { type PracticalSection, SECTION_STYLES } from './practicalSections';

type Props = { selectedSection: PracticalSection; onChange: (section: PracticalSection) => void };

/** The chips wrap instead of scrolling, so that the selected one and Emergencies are always in view. */
export function SectionChips({ selectedSection, onChange }: Props): ReactElement {
  const { hues } = useTheme();
  const { t } = useLocalization();
  return (
    <ChipGroup>
      {SECTION_STYLES.map(({ section, hueName }) => (
        <ToggleChip
          key={section}
          label={t(`practical.sections.${section}`)}
          hue={hues[hueName]}
          isSelected={section === selectedSection}
          onPress={() => onChange(section)}
        />
      ))}
    </ChipGroup>
  );
}
