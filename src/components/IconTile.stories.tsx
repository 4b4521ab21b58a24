import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Bell from 'lucide-react-native/icons/bell';

import IconTile from './IconTile';

const meta = { component: IconTile, args: { icon: Bell } } satisfies Meta<typeof IconTile>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Accent: Story = {};

export const Warning: Story = { args: { tone: 'warning' } };
