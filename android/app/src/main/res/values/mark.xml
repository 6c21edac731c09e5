<!-- The paths of assets/mark.svg, in a 48 x 48 viewport. -->
<resources>
    <string name="mark_stroke_path" translatable="false">M20,10.1 A16,16 0 1 0 37.9,28</string>
    <string name="mark_fill_path" translatable="false">M16.5,26 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0 z M36,2 c0.9,6.3 3.7,9.1 10,10 c-6.3,0.9 -9.1,3.7 -10,10 c-0.9,-6.3 -3.7,-9.1 -10,-10 c6.3,-0.9 9.1,-3.7 10,-10 z</string>
</resources>
