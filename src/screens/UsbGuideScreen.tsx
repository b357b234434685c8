import Screen from '../components/Screen';

export default function UsbGuideScreen() {
  return <Screen leave="back">{null}</Screen>;
}
