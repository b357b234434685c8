import Screen from '../components/Screen';

export default function TunerScreen() {
  return <Screen>{null}</Screen>;
}
