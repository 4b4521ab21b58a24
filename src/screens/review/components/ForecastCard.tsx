import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '../../../components/layout/Card';
import Text from '../../../components/Text';
import type { DailyDueCount } from '../../../database/reviews/reviewQueue';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/theme';

const MIN_BAR_HEIGHT = 4;
const BAR_HEIGHT_RANGE = 64;

/** A bar chart of `forecast`, whose first entry is today. */
export default function ForecastCard({ forecast }: { forecast: DailyDueCount[] }): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(1, ...forecast.map(({ dueCount }) => dueCount));

  return (
    <Card>
      <Text role="heading" variant="headline">
        Coming up
      </Text>
      <View style={styles.chart}>
        {forecast.map(({ date, dueCount }, index) => {
          const dayName = index === 0 ? 'Today' : format(parseISO(date), 'EEE');
          const height = MIN_BAR_HEIGHT + (BAR_HEIGHT_RANGE * dueCount) / maxCount;
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${dayName}: ${dueCount} due`}
              style={styles.column}
            >
              <Text variant="caption" color="secondaryLabel" maxFontSizeMultiplier={1.2}>
                {dueCount}
              </Text>
              <View
                style={[
                  styles.bar,
                  index === 0 && styles.todayBar,
                  dueCount === 0 && styles.emptyBar,
                  { height },
                ]}
              />
              <Text variant="badge" color="secondaryLabel" allowFontScaling={false}>
                {dayName}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '78%', borderRadius: spacing.sm, backgroundColor: colors.accentMuted },
  todayBar: { backgroundColor: colors.illustration },
  emptyBar: { backgroundColor: colors.fill },
}));
