import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CourseSign } from '../../components/CourseSign';
import { useDifficultyChoice } from '../../components/useDifficultyChoice';
import type { AttemptFilter } from '../../core/attempt/attempt';
import type { Difficulty } from '../../core/course/difficulty';
import { COURSE_CATALOG, getCatalogEntry, type CourseId } from '../../courses/catalog';
import { Dropdown } from '../../ui/Dropdown';
import { layout, useScreenMargin } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { SPACING } from '../../ui/theme';

const COURSE_IDS = COURSE_CATALOG.map(({ id }) => id);

interface RecordFiltersProps {
  readonly courseId: CourseId;
  readonly difficulty: Difficulty;
  readonly onChange: (changes: Partial<AttemptFilter>) => void;
}

export function RecordFilters({
  courseId,
  difficulty,
  onChange,
}: RecordFiltersProps): ReactElement {
  const { t } = useTranslation();
  const margin = useScreenMargin();
  const difficultyChoice = useDifficultyChoice({
    value: difficulty,
    onChange: (value) => onChange({ difficulty: value }),
  });
  return (
    <Row gap={SPACING.buttonGap} style={[styles.filters, { paddingHorizontal: margin }]}>
      <Dropdown
        label={t('records.course')}
        options={COURSE_IDS}
        value={courseId}
        formatOption={(id) => t(`courses.${id}.name`)}
        renderOptionIcon={(id) => <CourseSign course={getCatalogEntry(id)} size={30} />}
        onChange={(value) => onChange({ courseId: value })}
        style={layout.fill}
      />
      <Dropdown {...difficultyChoice} />
    </Row>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: 8 } });
