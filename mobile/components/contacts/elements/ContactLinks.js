import { StyleSheet } from "react-native";
import { useReachOut } from "../../../hooks/useReachOut.js";
import { space } from "../../../styles/theme.js";
import { Button } from "../../common/Button.js";
import { Wrap } from "../../common/Chip.js";

/** A contact's number and address, each one tap from the dialler or the mail app. */
export function ContactLinks({ contact: { name, phone, email: address } }) {
  const { call, email } = useReachOut();
  return (
    <Wrap style={styles.links}>
      {phone && (
        <Button kind="quiet" icon="phone" label={phone} spoken={`Call ${name}, ${phone}`} onPress={() => call(phone)} />
      )}
      {address && (
        <Button
          kind="quiet"
          icon="email-outline"
          label={address}
          spoken={`Email ${name}, ${address}`}
          onPress={() => email(address)}
        />
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  links: { gap: 0, padding: space.xs },
});
