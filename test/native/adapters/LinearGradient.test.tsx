import { render, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { LinearGradient } from '../../../src/native/LinearGradient';

beforeEach(() => {
  render(
    <LinearGradient
      colors={['#FF0000', '#0000FF80']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0.5 }}
      style={{ width: 40, borderRadius: 8 }}
    />,
  );
});

test('an outer view takes the style and clips the gradient', () => {
  expect(StyleSheet.flatten(screen.toJSON().props.style)).toEqual({
    width: 40,
    borderRadius: 8,
    overflow: 'hidden',
  });
});

test('the native view receives the colours and the direction, and no children', () => {
  expect(screen.toJSON().children).toMatchObject([
    {
      type: 'BVLinearGradient',
      props: {
        colors: [processColor('#FF0000'), processColor('#0000FF80')],
        startPoint: { x: 0, y: 0 },
        endPoint: { x: 1, y: 0.5 },
      },
      children: null,
    },
  ]);
});
