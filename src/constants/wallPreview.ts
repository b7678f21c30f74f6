/** The room looks the same in both themes. */

export interface WallColor {
  paint: string;
  /** For the dimension lines and labels. */
  foreground: string;
}

export const WALL_COLORS = [
  { name: 'cream', paint: '#EFE9DE', foreground: '#55556A' },
  { name: 'white', paint: '#FCFCFC', foreground: '#55556A' },
  { name: 'gray', paint: '#C9CBD1', foreground: '#3D3D50' },
  { name: 'sage', paint: '#B7C3B0', foreground: '#323D34' },
  { name: 'navy', paint: '#2B3A55', foreground: '#DDE3EE' },
] as const;

export const roomColors = {
  shade: '#000000',
  baseboard: '#FAF8F4',
  floorBack: '#CAA87E',
  floorFront: '#B08B5F',
  sofaFrame: '#6F8696',
  sofaArm: '#788F9E',
  sofaBase: '#637A8A',
  sofaBackCushion: '#8298A6',
  sofaSeatCushion: '#90A4B1',
  sofaLeg: '#5B4030',
  pillow: '#E9DBB9',
  workShadow: 'rgba(0, 0, 0, 0.32)',
} as const;
