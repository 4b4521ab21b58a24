import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import AnswerButtons from './AnswerButtons';

const meta = { component: AnswerButtons, args: { onAnswer: fn() } } satisfies Meta<
  typeof AnswerButtons
>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Review: Story = {
  args: {
    choices: [
      { answer: 'forgot', title: 'Forgot', caption: '1 day', tone: 'negative' },
      { answer: 'hard', title: 'Hard', caption: '4 days', tone: 'warning' },
      { answer: 'good', title: 'Good', caption: '8 days', tone: 'positive' },
      { answer: 'easy', title: 'Easy', caption: '10 days', tone: 'accent' },
    ],
  },
};

export const Practice: Story = {
  args: {
    choices: [
      { answer: 'incorrect', title: 'Missed it', caption: 'Needs more work', tone: 'negative' },
      { answer: 'correct', title: 'Got it', caption: 'I solved it', tone: 'positive' },
    ],
  },
};
