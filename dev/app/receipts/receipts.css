.sample-camera {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}
.sample-camera select {
  min-height: 44px;
  margin: 8px 8px 0;
  padding: 0 8px;
  border: 0;
  border-radius: 6px;
  background: #1f2937;
  color: #fff;
  font: 13px system-ui;
}
.sample-camera img {
  flex: 1;
  min-height: 0;
  object-fit: contain;
}
.sample-library {
  width: 320px;
  border: 0;
  border-radius: 12px;
}
.sample-library::backdrop {
  background: rgb(0 0 0 / 50%);
}
.sample-library form {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.sample-library button {
  padding: 4px;
  font: 12px system-ui;
  cursor: pointer;
}
.sample-library img {
  width: 100%;
}
