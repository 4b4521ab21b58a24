import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import Row from '../layout/Row';
import DueBadge from './DueBadge';

const meta = {
  component: DueBadge,
  decorators: [
    (Story) => (
      <Row>
        <Story />
      </Row>
    ),
  ],
} satisfies Meta<typeof DueBadge>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Overdue: Story = {
  args: { schedule: { dueAt: '2026-03-08', status: 'learning', isMarkedMastered: false } },
};

export const DueToday: Story = {
  args: { schedule: { dueAt: '2026-03-10', status: 'learning', isMarkedMastered: false } },
};

export const DueTomorrow: Story = {
  args: { schedule: { dueAt: '2026-03-11', status: 'learning', isMarkedMastered: false } },
};

export const DueLater: Story = {
  args: { schedule: { dueAt: '2026-03-18', status: 'learning', isMarkedMastered: false } },
};

export const Mastered: Story = {
  args: { schedule: { dueAt: '2026-05-01', status: 'mastered', isMarkedMastered: false } },
};
