import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import Text from '../Text';
import QueryContent from './QueryContent';

const meta = {
  component: QueryContent,
  args: { children: () => <Text>40 mistakes</Text> },
} satisfies Meta<typeof QueryContent>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Loading: Story = {
  args: { query: { data: undefined, isError: false, refetch: fn() } },
};

export const Failed: Story = { args: { query: { data: undefined, isError: true, refetch: fn() } } };

export const Loaded: Story = { args: { query: { data: 40, isError: false, refetch: fn() } } };
