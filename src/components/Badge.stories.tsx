import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import Badge from './Badge';
import Row from './layout/Row';

const meta = {
  component: Badge,
  args: { label: 'Tomorrow' },
  decorators: [
    (Story) => (
      <Row>
        <Story />
      </Row>
    ),
  ],
} satisfies Meta<typeof Badge>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Neutral: Story = {};

export const Accent: Story = { args: { label: 'Due today', tone: 'accent' } };

export const Positive: Story = { args: { label: 'Mastered', tone: 'positive' } };

export const Warning: Story = { args: { label: 'Hard', tone: 'warning' } };

export const Negative: Story = { args: { label: '2 days late', tone: 'negative' } };

export const WithDot: Story = { args: { label: 'Midterm', dotColor: '#A463F2' } };
