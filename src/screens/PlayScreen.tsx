import Screen from '../components/Screen';

export default function PlayScreen() {
  return <Screen>{null}</Screen>;
}
