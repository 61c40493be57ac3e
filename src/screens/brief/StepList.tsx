import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GearBadge } from '../../components/GearBadge';
import { StepNumber } from '../../components/StepNumber';
import { useCourseSteps } from '../../components/useCourseSteps';
import type { CatalogCourse } from '../../courses/catalog';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export function StepList({ course }: { course: CatalogCourse }): ReactElement {
  const theme = useTheme();
  const steps = useCourseSteps(course);
  return (
    <View style={styles.list}>
      {steps.map(({ instruction, referencePoint }, stepIndex) => {
        const segment = course.referencePath?.segments.findLast(
          (item) => item.stepIndex === stepIndex,
        );
        return (
          <View key={stepIndex} accessible style={styles.step}>
            <View style={styles.rail}>
              <StepNumber stepIndex={stepIndex} />
              {stepIndex < steps.length - 1 && (
                <View style={[styles.connector, { backgroundColor: theme.border }]} />
              )}
            </View>
            <View style={styles.text}>
              <Text preset="bodyBold">{instruction}</Text>
              <Text preset="bodySmall" color={theme.muted}>
                {referencePoint}
              </Text>
            </View>
            {segment && <GearBadge gear={segment.lengthM < 0 ? 'R' : 'D'} size={26} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 4 },
  step: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  text: { flex: 1, paddingTop: 2, paddingBottom: 10 },
});
