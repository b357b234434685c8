import Screen from '../components/Screen';

export default function MetronomeScreen() {
  return <Screen>{null}</Screen>;
}
