<resources>
    <color name="house">#1B1023</color>
    <color name="spotlight">#FF7A66</color>
    <color name="brass">#F2C572</color>
</resources>
