import Screen from '../components/Screen';

export default function GridScreen() {
  return <Screen leave="back">{null}</Screen>;
}
