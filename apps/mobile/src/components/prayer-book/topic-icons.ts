import type { LucideIcon } from "lucide-react-native";
import Anchor from "lucide-react-native/icons/anchor";
import Bird from "lucide-react-native/icons/bird";
import Blend from "lucide-react-native/icons/blend";
import BookOpen from "lucide-react-native/icons/book-open";
import CloudSunRain from "lucide-react-native/icons/cloud-sun-rain";
import Compass from "lucide-react-native/icons/compass";
import DoorOpen from "lucide-react-native/icons/door-open";
import Droplets from "lucide-react-native/icons/droplets";
import Earth from "lucide-react-native/icons/earth";
import Feather from "lucide-react-native/icons/feather";
import Flower from "lucide-react-native/icons/flower";
import Flower2 from "lucide-react-native/icons/flower-2";
import Footprints from "lucide-react-native/icons/footprints";
import Gift from "lucide-react-native/icons/gift";
import HandCoins from "lucide-react-native/icons/hand-coins";
import HandHeart from "lucide-react-native/icons/hand-heart";
import HandHelping from "lucide-react-native/icons/hand-helping";
import Heart from "lucide-react-native/icons/heart";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import Leaf from "lucide-react-native/icons/leaf";
import MapIcon from "lucide-react-native/icons/map";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Moon from "lucide-react-native/icons/moon";
import Mountain from "lucide-react-native/icons/mountain";
import Rose from "lucide-react-native/icons/rose";
import Scale from "lucide-react-native/icons/scale";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Shield from "lucide-react-native/icons/shield";
import Sprout from "lucide-react-native/icons/sprout";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import Sunset from "lucide-react-native/icons/sunset";
import TreeDeciduous from "lucide-react-native/icons/tree-deciduous";
import Users from "lucide-react-native/icons/users";
import Waves from "lucide-react-native/icons/waves";
import Wheat from "lucide-react-native/icons/wheat";

const ICONS: Record<string, LucideIcon> = {
  morning: Sunrise,
  evening: Moon,
  obligatory: Compass,
  "praise-and-gratitude": Sun,
  healing: Leaf,
  "aid-and-assistance": HandHelping,
  "tests-and-difficulties": CloudSunRain,
  protection: Shield,
  forgiveness: Droplets,
  "the-departed": Bird,
  "spiritual-growth": Sprout,
  "nearness-to-god": Heart,
  detachment: Feather,
  steadfastness: Mountain,
  "firmness-in-the-covenant": Anchor,
  service: HandHeart,
  children: Flower2,
  youth: Footprints,
  families: House,
  marriage: Blend,
  women: Flower,
  humanity: Earth,
  unity: Waves,
  "martyrs-and-their-families": Rose,
  gatherings: Users,
  teaching: MessageCircle,
  "triumph-of-the-cause": TreeDeciduous,
  "spiritual-assembly": Landmark,
  "the-fund": HandCoins,
  huququllah: Scale,
  america: MapIcon,
  "the-fast": Sunset,
  "intercalary-days": Gift,
  "naw-ruz": Wheat,
  "tablets-of-visitation": DoorOpen,
  "special-tablets": ScrollText,
};

export const topicIcon = (topicId: string): LucideIcon =>
  ICONS[topicId] ?? BookOpen;
