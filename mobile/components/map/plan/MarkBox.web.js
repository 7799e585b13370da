import { useMarkedPress } from "../../../hooks/useFocus.js";

const BOX = {
  position: "absolute",
  display: "flex",
  flexDirection: "column",
  alignItems: "center",
  justifyContent: "center",
  padding: 0,
  border: 0,
  background: "none",
};

const dim = event => event.currentTarget.animate({ opacity: [0.5, 1] }, 400);

/** A bare element, since there are hundreds: a View runs a dozen hooks, and a Pressable renders at every hover. */
export function MarkBox({ box, onPress, ...rest }) {
  const style = { ...BOX, ...box, ...(onPress ? { cursor: "pointer" } : { pointerEvents: "none" }) };
  const pressing = useMarkedPress(onPress);
  const Tag = rest.role === "button" ? "button" : "div";
  return <Tag ref={pressing.ref} onClick={onPress && pressing.onPress} onPointerDown={dim} style={style} {...rest} />;
}
