import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';

/** Two ways on. The main one is at the right, or underneath when they do not fit side by side. */
export function ButtonPair({ other, main }: { other: ButtonProps; main: ButtonProps }) {
  return (
    <Row wrap>
      <Button variant="secondary" style={styles.button} {...other} />
      <Button style={styles.button} {...main} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
