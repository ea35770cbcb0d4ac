// The picture inside each badge, on a 100 × 100 canvas.
import { Circle, Ellipse, Path } from "react-native-svg";

const LEAF = "M0 0C2-11 11-16 21-15C21-5 13 2 0 0Z";
const STAR = "M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z";
const TREE = "M0-38L10-21H5L14-6H2V2H-2V-6H-14L-5-21H-10Z";
const GROUND = "M0 76Q50 62 100 76V100H0Z";

function Stem({ top, color }) {
  return <Path d={`M50 72V${top}`} stroke={color} strokeWidth={3} strokeLinecap="round" />;
}

function listAngles(count) {
  return Array.from({ length: count }, (_, index) => (index * 360) / count);
}

export const BADGE_SCENES = {
  1: {
    skyColors: ["#FFE2B8", "#FF9E6B"],
    picture: (
      <>
        <Circle cx={50} cy={66} r={27} fill="#FFF3C9" opacity={0.35} />
        <Circle cx={50} cy={66} r={18} fill="#FFF6D6" />
        <Path d={GROUND} fill="#C8553D" />
      </>
    ),
  },
  3: {
    skyColors: ["#F4F8D4", "#BFE3A5"],
    picture: (
      <>
        <Stem top={52} color="#2F7A4D" />
        <Path d={LEAF} fill="#2F7A4D" transform="translate(50 54)" />
        <Path d={LEAF} fill="#4E9E5F" transform="translate(50 57) rotate(-108) scale(0.85)" />
        <Path d={GROUND} fill="#8A5A3C" />
      </>
    ),
  },
  7: {
    skyColors: ["#DDF5EC", "#8FD3BD"],
    picture: (
      <>
        <Stem top={36} color="#1F6553" />
        <Path d={LEAF} fill="#1F6553" transform="translate(50 62) rotate(8) scale(0.95)" />
        <Path d={LEAF} fill="#35886B" transform="translate(50 57) rotate(-114) scale(0.95)" />
        <Path d={LEAF} fill="#35886B" transform="translate(50 47) scale(0.8)" />
        <Path d={LEAF} fill="#1F6553" transform="translate(50 39) rotate(-75) scale(0.75)" />
        <Path d={GROUND} fill="#2A6B58" />
      </>
    ),
  },
  14: {
    skyColors: ["#FFE3E6", "#F79BA8"],
    picture: (
      <>
        <Stem top={48} color="#2F7A4D" />
        <Path d={LEAF} fill="#2F7A4D" transform="translate(50 68) rotate(8) scale(0.65)" />
        {listAngles(6).map((angle) => (
          <Ellipse
            key={angle}
            cy={-11}
            rx={6.5}
            ry={9}
            fill="#FFFAF5"
            transform={`translate(50 39) rotate(${angle})`}
          />
        ))}
        <Circle cx={50} cy={39} r={6} fill="#F5A623" />
        <Path d={GROUND} fill="#A8405F" />
      </>
    ),
  },
  30: {
    skyColors: ["#352C73", "#7C5BB0"],
    picture: (
      <>
        <Circle cx={50} cy={43} r={23} fill="#FFF3C9" opacity={0.16} />
        <Circle cx={50} cy={43} r={16} fill="#FFF3C9" />
        <Circle cx={45} cy={39} r={3.4} fill="#EED9A0" />
        <Circle cx={56} cy={49} r={2.4} fill="#EED9A0" />
        <Path d={STAR} fill="#FFF3C9" transform="translate(22 40) scale(0.6)" />
        <Path d={STAR} fill="#FFF3C9" transform="translate(78 54) scale(0.5)" />
        <Path d={GROUND} fill="#271F55" />
      </>
    ),
  },
  60: {
    skyColors: ["#DDF1FF", "#8CC8EE"],
    picture: (
      <>
        <Path d="M52 22Q70 40 71 59H52Z" fill="#FFFFFF" />
        <Path d="M48 31V59H31Z" fill="#F08A5D" />
        <Path d="M28 62H73L66 72H35Z" fill="#1D4468" />
        <Path d="M0 72Q12 66 25 72T50 72T75 72T100 72V100H0Z" fill="#2D78AE" />
      </>
    ),
  },
  90: {
    skyColors: ["#E9F3CF", "#93C79A"],
    picture: (
      <>
        <Path d={TREE} fill="#3E8560" transform="translate(29 73) scale(0.85)" />
        <Path d={TREE} fill="#3E8560" transform="translate(71 73) scale(0.85)" />
        <Path d={TREE} fill="#1C5440" transform="translate(50 70) scale(1.25)" />
        <Path d={GROUND} fill="#17402F" />
      </>
    ),
  },
  180: {
    skyColors: ["#FFE0CC", "#C9A4E0"],
    picture: (
      <>
        <Path d="M44 84L72 44L104 84Z" fill="#7F68B5" />
        <Path d="M2 86L45 28L86 86Z" fill="#4E3F8A" />
        <Path d="M45 28L57 45L50 42L45 48L40 42L32.5 45Z" fill="#FFFFFF" />
        <Path d="M0 82Q50 72 100 82V100H0Z" fill="#332863" />
      </>
    ),
  },
  365: {
    skyColors: ["#F7A23B", "#C9472A"],
    picture: (
      <>
        {listAngles(12).map((angle) => (
          <Path
            key={angle}
            d="M0-23V-31"
            stroke="#FFF3C9"
            strokeWidth={4}
            strokeLinecap="round"
            transform={`translate(50 50) rotate(${angle})`}
          />
        ))}
        <Circle cx={50} cy={50} r={17} fill="#FFF3C9" />
      </>
    ),
  },
};
