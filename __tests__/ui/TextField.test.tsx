import { render, screen, userEvent } from '@testing-library/react-native';
import { TextField } from '../../src/components/ui';

describe('TextField', () => {
  it('counts code points after trimming', () => {
    render(<TextField label="Title" value=" Goal 🥅 " characterLimit={140} />);

    expect(screen.getByText('6/140')).toBeVisible();
  });

  it('masks a password', () => {
    render(<TextField label="Password" isPassword />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals a password on Show password', async () => {
    render(<TextField label="Password" isPassword />);

    await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});
