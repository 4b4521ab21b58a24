import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Info from 'lucide-react-native/icons/info';
import { fn } from 'storybook/test';

import TextButton from '../controls/TextButton';
import Notice from './Notice';

const meta = {
  component: Notice,
  args: { icon: Info, message: 'No correct answer saved.' },
} satisfies Meta<typeof Notice>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Accent: Story = {};

export const Neutral: Story = { args: { tone: 'neutral' } };

export const Negative: Story = {
  args: { tone: 'negative', message: 'The purchase didn’t go through. Try again.' },
};

export const WithAction: Story = {
  args: {
    tone: 'warning',
    title: 'Errata Plus has ended',
    message: 'Your insights stay here.',
    children: <TextButton label="Renew" color="label" onPress={fn()} />,
  },
};
