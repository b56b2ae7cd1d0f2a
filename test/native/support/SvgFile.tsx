import { Svg, type SvgProps } from 'react-native-svg';

/** Stands for any imported .svg file, which Metro turns into a component in the app. */
export default function SvgFile(props: SvgProps) {
  return <Svg {...props} />;
}
