import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('reports the page count', () => {
  const onLoad = jest.fn();
  render(<PdfView uri="file:///a.pdf" onLoad={onLoad} />);
  fireEvent(screen.root, 'loadComplete', 3, '/a.pdf');
  expect(onLoad).toHaveBeenCalledWith({ pageCount: 3 });
});
