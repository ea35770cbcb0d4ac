import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { Easing, interpolate, useAnimatedStyle } from "react-native-reanimated";
import { fixedColors, radius } from "../../design";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";

const PARTICLE_COUNT = 36;
const DURATION_MS = 3200;
const EASING = Easing.out(Easing.quad);

function createParticles() {
  const palette = Object.values(fixedColors.moods);
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => ({
    style: {
      left: `${Math.random() * 100}%`,
      top: -20 - Math.random() * 80,
      height: index % 3 === 0 ? 8 : 14,
      backgroundColor: palette[index % palette.length],
    },
    fallFraction: 0.35 + Math.random() * 0.55,
    drift: (Math.random() - 0.5) * 120,
    rotation: (Math.random() - 0.5) * 1080,
  }));
}

function Particle({ particle: { style, fallFraction, drift, rotation }, progress, height }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      { translateX: drift * progress.get() },
      { translateY: height * fallFraction * progress.get() },
      { rotate: `${rotation * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.particle, style, animatedStyle]} />;
}

export function Confetti() {
  const { height } = useWindowDimensions();
  const [particles] = useState(createParticles);
  const progress = useAnimatedNumber(1, DURATION_MS, EASING);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {particles.map((particle, index) => (
        <Particle key={index} particle={particle} progress={progress} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: "hidden", pointerEvents: "none" },
  particle: { position: "absolute", width: 8, borderRadius: radius.pill },
});
