import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../../../app/core/todayContext';
import IconTile from '../../../components/IconTile';
import Card from '../../../components/layout/Card';
import Row from '../../../components/layout/Row';
import Text from '../../../components/Text';
import { listConsecutiveDates, type LocalDate, toLocalDate } from '../../../domain/dates';
import { calculateStreak } from '../../../domain/streak';
import StreakDay from './StreakDay';

const DAYS_PER_WEEK = 7;

function StreakCard({ reviewDates }: { reviewDates: LocalDate[] }): ReactElement {
  const today = useToday();
  const { currentDays, bestDays } = calculateStreak(reviewDates, today);
  const monday = toLocalDate(startOfISOWeek(parseISO(today)));

  return (
    <Card>
      <Row>
        <IconTile icon={Flame} tone={currentDays > 0 ? 'negative' : 'neutral'} />
        <Text role="heading" variant="headline" style={styles.title}>
          {currentDays > 0 ? `${currentDays}-day streak` : 'Start a streak'}
        </Text>
        {bestDays > 0 && <Text variant="caption" color="secondaryLabel">{`Best ${bestDays}`}</Text>}
      </Row>
      <Row gap="xs" style={styles.week}>
        {listConsecutiveDates(monday, DAYS_PER_WEEK).map((date) => (
          <StreakDay
            key={date}
            date={date}
            isReviewed={reviewDates.includes(date)}
            isToday={date === today}
          />
        ))}
      </Row>
    </Card>
  );
}

export default memo(StreakCard);

const styles = StyleSheet.create({
  title: { flex: 1 },
  week: { justifyContent: 'space-between' },
});
