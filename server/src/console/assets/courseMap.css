.course-map {
  display: block;
  width: 100%;
  background: #c2d29d;
  fill: var(--ink);
  stroke-linecap: round;
  stroke-linejoin: round;
}

.course-map .water {
  fill: #6faab4;
}

.course-map :is(.fairways, .tees) {
  fill: #66a868;
}

.course-map .greens {
  fill: #b4e0a0;
  stroke: #66a868;
}

.course-map .bunkers {
  fill: #faf0d4;
}

.course-map .streams {
  fill: none;
  stroke: #6faab4;
  stroke-width: 1.5;
}

.course-map .line-of-play {
  fill: none;
  stroke: var(--card);
  stroke-dasharray: 1 3;
}

.course-map .spare-line {
  fill: none;
  stroke: var(--danger);
  stroke-width: 1.5;
  stroke-dasharray: 5 4;
}

.map-label circle {
  fill: var(--card);
}

.map-label text {
  font-size: 12px;
  font-weight: 600;
  text-anchor: middle;
  dominant-baseline: central;
}

.map-label.doubtful circle {
  fill: var(--danger);
}

.map-label.doubtful text {
  fill: var(--on-accent);
}

.hole-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(88px, 1fr));
  gap: 16px 12px;
  padding: 0;
  list-style: none;
}

.hole-tiles .course-map {
  margin-bottom: 6px;
  border-radius: var(--control-radius);
}

.hole-tiles .row-title {
  gap: 0;
}

.hole-tiles strong {
  font: 600 1.125rem/24px var(--serif);
}

@media (max-width: 600px) {
  .map-label > * {
    scale: 1.7;
  }
}
