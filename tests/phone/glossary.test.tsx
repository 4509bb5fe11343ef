import { fireEvent, screen } from 'expo-router/testing-library';
import { phone } from './phoneOperator';

test('the glossary draws its later terms as it is scrolled', async () => {
  await phone.launch('/tool/glossary');
  await phone.seesNo('Weight percent (wt%)');
  fireEvent.scroll(screen.getByTestId('terms'), { nativeEvent: { contentOffset: { y: 9000 } } });
  await phone.tap('Weight percent (wt%)');
  await phone.sees(/by weight, not by volume/);
});
