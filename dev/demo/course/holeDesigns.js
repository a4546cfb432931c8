/**
 * One design per hole, in yards and degrees. A distance runs along the line of play from the white
 * tee. Offsets and turns are positive to the player's right.
 *
 * tee           [east, north] of the course origin
 * bearing       compass bearing of the tee shot
 * doglegs       [distance, turn] each
 * fairways      [width, start distance, end distance] each; the last runs on to the green
 * green         [depth, width, turn]
 * bunkers       [distance, offset, radius] each
 * greenBunkers  [clock hour, radius] each; 6 is in front of the green
 * ponds         [distance, offset, radius] each
 */
// prettier-ignore
export const HOLE_DESIGNS = {
  1: {
    tee: [10, 40], bearing: 108, doglegs: [[240, -8]], fairways: [[48, 105]],
    bunkers: [[222, 22, 5], [258, 21, 4.5]],
    green: [34, 28, 10], greenBunkers: [[4, 4.5]],
  },
  2: {
    tee: [420, -60], bearing: 72, doglegs: [[255, -24]], fairways: [[42, 130]],
    bunkers: [[228, -19, 5.5], [254, -19, 4.5], [345, 18, 4]],
    green: [33, 24, -20], greenBunkers: [[8, 4.5], [3, 4]],
  },
  3: {
    tee: [820, 175], bearing: 15, fairways: [[32, 126]],
    green: [29, 25, 15], greenBunkers: [[4.3, 4], [8.3, 4.5], [11.5, 3.5]],
  },
  4: {
    tee: [850, 385], bearing: 338, doglegs: [[270, 12], [430, 10]], fairways: [[42, 135]],
    bunkers: [[245, -20, 5], [288, 18, 4.5], [408, 17, 5], [440, 16, 4]],
    green: [36, 23, 15], greenBunkers: [[4.2, 4.5], [9.5, 4]],
  },
  5: {
    tee: [715, 945], bearing: 355, doglegs: [[260, 26]], fairways: [[42, 125]],
    bunkers: [[236, 19, 5], [266, 18, 5.5], [385, -18, 4]],
    green: [36, 24, 20], greenBunkers: [[4.4, 4], [2.4, 3.5]],
  },
  6: {
    tee: [775, 1435], bearing: 22, doglegs: [[225, -18]], fairways: [[44, 110]],
    bunkers: [[232, -15, 5], [240, 16, 4.5], [272, 16, 4]],
    green: [27, 23, -25], greenBunkers: [[7.6, 4], [1.5, 4]],
  },
  7: {
    tee: [872, 1818], bearing: 356, doglegs: [[250, 9]], fairways: [[44, 120, 325], [40, 345]],
    bunkers: [[212, -20, 4.5], [232, 20, 5.5], [286, -18, 4.5]],
    green: [36, 28, 0], greenBunkers: [[7.6, 4], [4.4, 4]],
  },
  8: {
    tee: [865, 2292], bearing: 340, fairways: [[42, 138]],
    green: [35, 25, 25], greenBunkers: [[4.2, 4], [2.5, 3.5]],
  },
  9: {
    tee: [745, 2490], bearing: 275, doglegs: [[265, -20], [420, -14]], fairways: [[46, 130]],
    bunkers: [[248, -20, 6], [296, 21, 4.5], [432, 0, 4.5]],
    green: [32, 27, -15], greenBunkers: [[8, 5], [3.5, 3.5]],
  },
  10: {
    tee: [235, 2375], bearing: 130, doglegs: [[245, 15]], fairways: [[44, 115, 318], [40, 339]],
    bunkers: [[230, 20, 5], [268, -20, 4.5]],
    green: [30, 28, 0], greenBunkers: [[9, 4.5], [1, 4]],
  },
  11: {
    tee: [520, 2040], bearing: 235, fairways: [[34, 142]], ponds: [[115, -14, 19]],
    green: [31, 27, -30], greenBunkers: [[3, 4.5]],
  },
  12: {
    tee: [375, 1890], bearing: 150, doglegs: [[255, 28]], fairways: [[42, 120]],
    bunkers: [[214, 20, 4.5], [242, 19, 5], [274, 19, 4.5]],
    green: [42, 23, 5], greenBunkers: [[8.4, 5]],
  },
  13: {
    tee: [520, 1422], bearing: 215, doglegs: [[270, -22], [425, 20]], fairways: [[42, 135]],
    bunkers: [[258, -18, 6], [345, -19, 4], [412, 18, 5], [446, 16, 4]],
    green: [33, 24, 25], greenBunkers: [[4.4, 4.5], [11, 3.5]],
  },
  14: {
    tee: [305, 915], bearing: 135, doglegs: [[250, 4]], fairways: [[46, 115, 346], [44, 364]],
    bunkers: [[244, -21, 5], [356, -10, 5], [356, 10, 5]],
    green: [32, 34, 0], greenBunkers: [[2.5, 4]],
  },
  15: {
    tee: [590, 565], bearing: 250, doglegs: [[225, 32]], fairways: [[46, 110]],
    bunkers: [[204, 20, 6], [236, 19, 5], [296, -19, 4]],
    green: [28, 22, 30], greenBunkers: [[4.5, 4], [9.5, 4]],
  },
  16: {
    tee: [215, 560], bearing: 350, fairways: [[25, 122]],
    green: [26, 18, -35], greenBunkers: [[4, 2.6], [7.6, 3.8], [9.1, 2.6], [2.6, 3.2], [1.2, 2.4]],
  },
  17: {
    tee: [150, 745], bearing: 265, doglegs: [[265, -25], [420, -12]],
    fairways: [[44, 125, 358], [38, 384]],
    bunkers: [[246, -20, 5.5], [292, 20, 4.5], [448, 17, 4]],
    green: [31, 26, -20], greenBunkers: [[7.8, 4.5], [3.4, 4]],
  },
  18: {
    tee: [-325, 535], bearing: 160, doglegs: [[255, -16]], fairways: [[46, 120, 352], [42, 376]],
    bunkers: [[282, 22, 5]],
    green: [38, 30, 0], greenBunkers: [[8.4, 4.5], [3.7, 5]],
  },
};
