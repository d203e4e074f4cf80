import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

interface PictureBoxProps {
  /** The picture's width over its height. */
  aspectRatio: number;
  picture: ReactNode;
  children: ReactNode;
}

/** The largest box of the picture's shape that fits the parent, with `children` laid over it. */
export function PictureBox({ aspectRatio, picture, children }: PictureBoxProps) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const width = Math.min(room.width, room.height * aspectRatio);
  return (
    <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
      <View style={{ width, height: width / aspectRatio }}>
        {picture}
        <View style={StyleSheet.absoluteFill}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});
