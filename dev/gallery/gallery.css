#gallery {
  color: #b4c6b9;
  font: 14px sans-serif;
}
#gallery form {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  padding: 12px;
}
.cards {
  display: flex;
  flex-wrap: wrap;
}
.card {
  width: 336px;
  margin: 0;
  padding: 4px 12px 12px;
}
.card figcaption {
  overflow: hidden;
  padding-bottom: 4px;
  white-space: nowrap;
}

/* The height that Practice has under its header on a 360 × 640 phone. */
.question {
  display: flex;
  height: 564px;
}

/* On a 740 × 360 phone the header is beside the board. */
.landscape {
  width: 716px;
}
.landscape .question {
  height: 340px;
}
