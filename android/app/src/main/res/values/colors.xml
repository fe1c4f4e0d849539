<resources>
    <color name="room">#15261F</color>
    <color name="board">#1F3A2F</color>
    <color name="yellow">#FFD966</color>
</resources>
