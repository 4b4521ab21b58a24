import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import InlineError from './InlineError';

const meta = { component: InlineError } satisfies Meta<typeof InlineError>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = { args: { message: 'Choose a subject' } };
