from labels.text.passages import PrintedLine, build_passage

CHARACTER_WIDTH = 15


def build_text(*texts):
    page = {
        index: PrintedLine(text, len(text) * CHARACTER_WIDTH, 30, pitch=36, successor=index + 1)
        for index, text in enumerate(texts)
    }
    return build_passage(page, first_index=0).text


def test_ends_paragraph_when_next_word_would_have_fitted():
    text = build_text("Aqua, Glycerin, Cetyl Alcohol,", "Parfum", "Made in Leeds")
    assert "Parfum\fMade" in text


def test_continues_paragraph_when_line_was_wrapped_before_a_long_word():
    text = build_text("Aqua, Glycerin, Cetyl Alcohol,", "Parfum, Guar", "Hydroxypropyltrimonium")
    assert "Guar\nHydroxypropyltrimonium" in text
