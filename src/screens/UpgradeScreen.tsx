import Screen from '../components/Screen';

export default function UpgradeScreen() {
  return <Screen leave="back">{null}</Screen>;
}
