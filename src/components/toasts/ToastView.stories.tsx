import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { darkColors } from '../../styles/theme';
import { ColorsContext } from '../../styles/useColors';
import ToastView from './ToastView';

const meta = {
  component: ToastView,
  decorators: [
    (Story) => (
      <ColorsContext value={darkColors}>
        <Story />
      </ColorsContext>
    ),
  ],
} satisfies Meta<typeof ToastView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Message: Story = {
  args: { toast: { id: 0, message: 'Saved. First review tomorrow.' } },
};

export const WithAction: Story = {
  args: { toast: { id: 0, message: 'Mistake deleted', action: { label: 'Undo', onPress: fn() } } },
};
