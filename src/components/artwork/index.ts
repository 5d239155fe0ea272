export { ClubShield } from './ClubShield';
export { ClusterCover } from './ClusterCover';
export { DrawnCover } from './DrawnCover';
export { getKit } from './kit';
export { Logo } from './Logo';
export { getMonogramColor, Monogram } from './Monogram';
export { RadialGlow } from './RadialGlow';
export { Shirt } from './Shirt';
